import type {ReactNode} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {COLORS} from '../theme';

const LINE_HEIGHT = 18;
const LINE_PITCH = 32;

export function Skeleton({lineCount}: {lineCount: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ContentLoader
        animate={false}
        width="100%"
        height={lineCount * LINE_PITCH}
        backgroundColor={COLORS.divider}>
        {Array.from({length: lineCount}, (_, index) => (
          <Rect
            key={index}
            y={index * LINE_PITCH + (LINE_PITCH - LINE_HEIGHT) / 2}
            rx={LINE_HEIGHT / 2}
            width={index % 2 === 0 ? '90%' : '55%'}
            height={LINE_HEIGHT}
          />
        ))}
      </ContentLoader>
    </View>
  );
}
