import type { ReactElement } from 'react';
import { Image } from 'react-native';
import logoImage from '../../../assets/logo.png';

/** White and amber, for the hero colour only. */
export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logoImage} style={{ width: size, height: size }} aria-hidden />;
}
