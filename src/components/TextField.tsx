import {useId, useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {COLORS, SIZES, SPACING} from '../theme';
import {useScaledFont} from '../theme/layout';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface FieldAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  /** A button inside the field. A password field has its own. */
  action?: FieldAction;
}

export function TextField({
  label,
  hint,
  error,
  action,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {t} = useTranslation();
  const {fontFamily, fontSize} = useScaledFont('body');
  const isSearch = inputProps.inputMode === 'search';
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldAction: FieldAction | undefined = secureTextEntry
    ? {
        label: t(isRevealed ? 'common.hidePassword' : 'common.showPassword'),
        icon: isRevealed ? 'eye-off' : 'eye',
        onPress: () => setIsRevealed(!isRevealed),
      }
    : action;

  return (
    <View style={styles.field}>
      {!isSearch && (
        <AppText variant="strong" style={styles.inset}>
          {label}
        </AppText>
      )}
      <View>
        <TextInput
          aria-label={label}
          placeholder={isSearch ? label : undefined}
          placeholderTextColor={COLORS.secondaryText}
          aria-invalid={error !== undefined}
          aria-describedby={descriptionId}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            {fontFamily, fontSize},
            inputProps.multiline && styles.multiline,
            fieldAction && styles.withAction,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
          {...inputProps}
        />
        {fieldAction && (
          <Touchable
            labels={[fieldAction.label]}
            onPress={fieldAction.onPress}
            style={styles.action}>
            <Icon name={fieldAction.icon} size={24} color={COLORS.text} />
          </Touchable>
        )}
      </View>
      <View id={descriptionId} style={styles.inset}>
        <FieldError message={error} />
        {hint !== undefined && <AppText variant="small">{hint}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  inset: {paddingHorizontal: SPACING.sm},
  input: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.inputBorder,
    borderRadius: SIZES.control / 2,
    color: COLORS.text,
    backgroundColor: COLORS.white,
    includeFontPadding: false,
  },
  multiline: {minHeight: 170, paddingTop: 14, textAlignVertical: 'top'},
  withAction: {paddingRight: SIZES.control},
  focused: {
    borderColor: COLORS.primary,
    outlineColor: COLORS.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: COLORS.danger, outlineColor: COLORS.danger},
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.control,
  },
});
