import {
  useIsFocused,
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/ToastHost';
import type {FormController} from '../../hooks/useForm';
import {useAppNavigation} from '../../navigation/routes';

interface FormProps<Values> {
  form: FormController<Values>;
  submitLabel: string;
  /** If set, a successful submit closes the screen and shows this as a toast. */
  closingMessage?: string;
  children: ReactNode;
}

/** Adds the submit button and its error, and asks before typed text is lost. */
export function Form<Values>({
  form,
  submitLabel,
  closingMessage,
  children,
}: FormProps<Values>): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const route = useRoute();
  const isFocused = useIsFocused();
  // Without the focus, goBack would close an alert that opened during the save.
  const canClose = isFocused && form.isSaved;

  usePreventRemove(form.hasUnsavedChanges, ({data}) => {
    if (isFocused) {
      setBlockedAction(data.action);
    } else {
      // An alert interrupted the typing: leaving it returns to the form.
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });
  useEffect(() => {
    if (canClose && closingMessage) {
      showToast('info', closingMessage);
      navigation.goBack();
    }
  }, [canClose, closingMessage, navigation]);

  return (
    <>
      {children}
      {form.submitError !== undefined && (
        <Notice tone="warning" title={form.submitError} />
      )}
      <Button
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      {blockedAction && (
        <Dialog
          title={t('common.discard.question')}
          message={t('common.discard.explanation')}
          dismissLabel={t('common.discard.dismiss')}
          onDismiss={() => setBlockedAction(undefined)}>
          <Button
            variant="danger"
            label={t('common.discard.confirm')}
            onPress={() => {
              setBlockedAction(undefined);
              navigation.dispatch(blockedAction);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
