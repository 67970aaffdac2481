import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TileGrid, type Tile} from '../../components/TileGrid';
import {useAppNavigation} from '../../navigation/routes';

/** Shows `roleTiles`, then the tiles that both roles have. */
export function HomeMenu({roleTiles}: {roleTiles: Tile[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TileGrid
      tiles={[
        ...roleTiles,
        {
          label: t('history.title'),
          icon: 'history',
          onPress: () => navigation.navigate('History'),
        },
        {
          label: t('support.title'),
          icon: 'life-buoy',
          onPress: () => navigation.navigate('Support'),
        },
        {
          label: t('settings.title'),
          icon: 'settings',
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    />
  );
}
