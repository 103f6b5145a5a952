import type { Procedure } from '@parvis/contract/procedures/schema';
import { categoryBAuthorisation } from './authorisation';
import { categoryCDeclaration } from './declaration';
import { huntingLicence } from './hunting';
import { foundOrInheritedWeapon } from './inheritance';
import { europeanFirearmsPass } from './travel';

export const weaponsProcedures: Procedure[] = [
  categoryCDeclaration,
  huntingLicence,
  categoryBAuthorisation,
  foundOrInheritedWeapon,
  europeanFirearmsPass,
];
