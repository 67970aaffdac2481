import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatWearerCode} from '../../../domain/wearerCode';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {showToast} from '../../components/ToastHost';
import {useAction} from '../../hooks/useAction';
import {useRuntime} from '../../hooks/useRuntime';
import {
  useGetWearerCodeQuery,
  useRegenerateWearerCodeMutation,
} from '../../services/codes.api';
import {LoadState} from '../common/LoadState';

function CodeActions({formattedCode}: {formattedCode: string}): ReactNode {
  const {t} = useTranslation();
  const {sharing} = useRuntime().platform;
  const [requestNewCode] = useRegenerateWearerCodeMutation();
  const [shareText] = useAction(sharing.shareText);
  const [regenerateCode, isRegenerating] = useAction(async () => {
    await requestNewCode().unwrap();
    showToast('info', t('network.regenerate.done'));
  });
  return (
    <>
      <ButtonRow>
        <Button
          icon="copy"
          label={t('network.copy')}
          onPress={() => {
            sharing.copyText(formattedCode);
            showToast('info', t('network.copied'));
          }}
        />
        <Button
          icon="share-2"
          label={t('network.share')}
          onPress={() =>
            shareText(t('network.invitation', {code: formattedCode}))
          }
        />
      </ButtonRow>
      <ConfirmButton
        variant="link"
        label={t('network.regenerate.label')}
        isBusy={isRegenerating}
        question={t('network.regenerate.question')}
        explanation={t('network.regenerate.explanation')}
        choices={[
          {label: t('network.regenerate.confirm'), onPress: regenerateCode},
        ]}
      />
    </>
  );
}

export function CodeCard(): ReactNode {
  const {t} = useTranslation();
  const query = useGetWearerCodeQuery();
  // After a failed refetch, the cached code may have been replaced.
  const code = query.error ? undefined : query.data?.code;
  return (
    <Card title={t('network.code')}>
      {code ? (
        <>
          {/* A screen reader would pronounce each group as a word. */}
          <View accessible role="img" aria-label={Array.from(code).join(' ')}>
            <AppText variant="display" style={styles.code} isCentered>
              {formatWearerCode(code)}
            </AppText>
          </View>
          <CodeActions formattedCode={formatWearerCode(code)} />
        </>
      ) : (
        <LoadState query={query} lineCount={5} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: 3}});
