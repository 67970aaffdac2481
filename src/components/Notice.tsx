import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, TONES, type Tone} from '../theme';
import {useLayout} from '../theme/layout';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {LiveText} from './LiveText';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'circle-check',
  warning: 'triangle-alert',
  danger: 'octagon-alert',
  neutral: 'info',
  info: 'info',
};

export interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const {isStacked} = useLayout();
  const {color, fill} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: fill}]}>
      <View style={!isStacked && styles.titleRow}>
        <Icon name={icon} color={color} />
        <LiveText variant="strong" color={color}>
          {title}
        </LiveText>
      </View>
      {message !== undefined && (
        <AppText variant="small" color={color}>
          {message}
        </AppText>
      )}
      {action && (
        <View style={styles.action}>
          <Button
            variant={tone === 'danger' ? 'onDanger' : 'secondary'}
            size="small"
            {...action}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: SPACING.xs, padding: 14, borderRadius: RADII.tile},
  titleRow: {flexDirection: 'row', gap: SPACING.sm},
  action: {marginTop: SPACING.xs},
});
