import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultRenewalStrings } from '../../constants/i18n/vault-renewal';
import type { RenewalOption } from '../../domain/vault/renewal';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const OPTION_ICONS: Record<RenewalOption['id'], IconName> = {
  adult: 'person',
  minor: 'child-care',
  student: 'school',
  employee: 'work',
  family: 'family-restroom',
  resident: 'home',
  otherPermit: 'public',
  licenceOnline: 'directions-car',
  medical: 'medical-services',
};

interface RenewalSheetProps {
  options: RenewalOption[];
  onClose: () => void;
}

export function RenewalSheet({ options, onClose }: RenewalSheetProps): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(vaultRenewalStrings);
  const { openWebPage } = useLinks();

  function openOption(option: RenewalOption): void {
    onClose();
    if ('url' in option) openWebPage(option.url);
    else navigation.navigate('ProcedureDetail', { procedureId: option.procedureId });
  }

  return (
    <Sheet title={strings.caseTitle} subtitle={strings.caseSubtitle} onClose={onClose}>
      <View>
        {options.map((option) => (
          <ListRow
            key={option.id}
            {...strings.options[option.id]}
            icon={OPTION_ICONS[option.id]}
            trailingIcon={'url' in option ? 'open-in-new' : 'chevron-right'}
            onPress={() => openOption(option)}
            style={styles.option}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { paddingHorizontal: 0 } });
