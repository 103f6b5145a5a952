import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { WindowContext } from '../../hooks/use-layout';

interface WindowProviderProps {
  getFontScale: () => number;
  children: ReactNode;
}

export function WindowProvider({ getFontScale, children }: WindowProviderProps): ReactElement {
  // This hook also renders again when the font scale changes.
  const { width } = useWindowDimensions();
  const fontScale = getFontScale();
  const metrics = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  return <WindowContext value={metrics}>{children}</WindowContext>;
}
