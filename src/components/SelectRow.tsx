import {useState, type ReactNode} from 'react';
import {Dialog} from './Dialog';
import type {IconName} from './Icon';
import {MenuRow} from './MenuRow';
import {RadioGroup, type RadioGroupProps} from './RadioGroup';

/** Shows the selected option, and opens a dialog in which to change it. */
export function SelectRow<Value extends string | undefined>({
  icon,
  onChange,
  ...group
}: RadioGroupProps<Value> & {icon: IconName}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        label={group.label}
        description={
          group.options.find(({value}) => value === group.value)?.label
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={group.label} onDismiss={() => setIsOpen(false)}>
          <RadioGroup
            {...group}
            onChange={value => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
