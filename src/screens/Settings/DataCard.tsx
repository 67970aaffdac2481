import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {selectRole} from '../../core/protection';
import {useAction} from '../../hooks/useAction';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';
import {useExportUserDataMutation} from '../../services/user.api';

const EXPORT_FILE_NAME = 'vestline-data.json';

export function DataCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {platform} = useRuntime();
  const isWearer = useAppSelector(selectRole) === 'wearer';
  const [exportUserData] = useExportUserDataMutation();
  const [shareExport, isExporting] = useAction(async () => {
    const userData = await exportUserData().unwrap();
    await platform.sharing.shareJsonFile(
      EXPORT_FILE_NAME,
      JSON.stringify(userData, null, 2),
    );
  });
  return (
    <Card title={t('settings.data')}>
      {isWearer && (
        <MenuRow
          icon="eye"
          label={t('privacy.title')}
          description={t('privacy.heading')}
          onPress={() => navigation.navigate('Privacy')}
        />
      )}
      <MenuRow
        icon="download"
        label={t('settings.export')}
        isBusy={isExporting}
        onPress={shareExport}
      />
      <MenuRow
        icon="file-text"
        label={t('terms.heading')}
        onPress={() => navigation.navigate('Terms')}
      />
    </Card>
  );
}
