import type { ReactNode } from 'react';

import { KeyboardScrollView } from './KeyboardScrollView';
import { screenContentStyle, ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ footer, isScrollable = true, children, ...headerProps }: ScreenProps) {
  return (
    <ScreenFrame isTab={headerProps.kind === 'tab'} footer={footer}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : children}
    </ScreenFrame>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardScrollView contentContainerStyle={screenContentStyle}>{children}</KeyboardScrollView>
  );
}
