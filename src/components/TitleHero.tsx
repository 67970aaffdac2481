import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACING} from '../theme';
import {AppText} from './AppText';
import {LiveText} from './LiveText';

interface TitleHeroProps {
  title: string;
  subtitle?: string;
}

export function TitleHero({title, subtitle}: TitleHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <LiveText
        role="heading"
        aria-level={2}
        variant="headline"
        color={COLORS.white}
        isCentered>
        {title}
      </LiveText>
      {subtitle !== undefined && (
        <AppText maxScale={1.4} color={COLORS.white} isCentered>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({hero: {padding: SPACING.xs}});
