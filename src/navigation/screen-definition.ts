import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface ScreenDefinition {
  /** With Metro's inline requires, the screen's module is evaluated on the first call. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- React Navigation types screen props so.
  getComponent: () => ComponentType<any>;
  /** The deep link path after `parvis://`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export type ScreenDefinitions<ParamList extends ParamListBase> = Record<
  keyof ParamList,
  ScreenDefinition
>;
