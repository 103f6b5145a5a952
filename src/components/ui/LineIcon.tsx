import { use, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../../constants/theme';
import { WindowContext } from '../../hooks/use-layout';
import { Icon } from './Icon';

interface LineIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the text beside it. */
  variant: keyof typeof typography;
}

/** An icon centred on the first line of a text, at any font scale. */
export function LineIcon({ variant, ...iconProps }: LineIconProps): ReactElement {
  const fontScale = Math.min(use(WindowContext).fontScale, MAX_FONT_SCALE);
  const minHeight = typography[variant].lineHeight * fontScale;
  return (
    <View style={{ minHeight, alignSelf: 'flex-start', justifyContent: 'center' }}>
      <Icon {...iconProps} />
    </View>
  );
}
