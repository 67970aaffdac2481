import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {selectBluetooth} from '../../core/bluetooth.slice';
import {useAction} from '../../hooks/useAction';
import {useWearerManagers} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import {COLORS} from '../../theme';

const SEARCHING = {
  textKey: 'searching',
  icon: 'bluetooth-searching',
  tone: 'info',
} as const;

const SCAN_STATES = {
  idle: SEARCHING,
  scanning: SEARCHING,
  finished: {textKey: 'notFound', icon: 'search-x', tone: 'warning'},
  failed: {textKey: 'scanFailed', icon: 'bluetooth-off', tone: 'warning'},
  found: {textKey: 'found', icon: 'shirt', tone: 'info'},
} as const;

export function VestScan(): ReactNode {
  const {t} = useTranslation();
  const {vestManager} = useWearerManagers();
  const {isPoweredOn, scanStatus, discoveredVests} =
    useAppSelector(selectBluetooth);
  const [selectedDeviceId, setSelectedDeviceId] = useState<string>();
  const [pairVest, isPairing] = useAction(
    vestManager.pairVest,
    t('pairing.pairFailed'),
  );
  const {textKey, ...appearance} =
    SCAN_STATES[discoveredVests.length > 0 ? 'found' : scanStatus];

  useEffect(() => {
    if (isPoweredOn) {
      vestManager.startScan();
    }
    return vestManager.stopScan;
  }, [isPoweredOn, vestManager]);

  return (
    <>
      <EmptyState
        {...appearance}
        title={t(`pairing.${textKey}.title`)}
        message={t(`pairing.${textKey}.message`)}
      />
      {discoveredVests
        .filter(({deviceId}) => !isPairing || deviceId === selectedDeviceId)
        .map(({deviceId, model, serial}) => (
          <Button
            key={deviceId}
            label={serial}
            caption={model}
            isBusy={isPairing}
            onPress={() => {
              setSelectedDeviceId(deviceId);
              pairVest(deviceId);
            }}
          />
        ))}
      {scanStatus === 'scanning' && (
        <ActivityIndicator aria-hidden size="large" color={COLORS.primary} />
      )}
      {scanStatus !== 'scanning' && !isPairing && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('pairing.searchAgain')}
          onPress={vestManager.startScan}
        />
      )}
    </>
  );
}
