import {useState, type ReactNode} from 'react';
import {Divider} from './Card';
import {MenuRow, type MenuRowProps} from './MenuRow';

interface DisclosureProps extends Pick<
  MenuRowProps,
  'label' | 'description' | 'icon'
> {
  /** Applies until the user opens or closes it. */
  isExpandedByDefault?: boolean;
  children: ReactNode;
}

export function Disclosure({
  isExpandedByDefault = false,
  children,
  ...rowProps
}: DisclosureProps): ReactNode {
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();
  return (
    <>
      <Divider />
      <MenuRow
        {...rowProps}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
