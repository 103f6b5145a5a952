import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { licenceStrings } from '../../constants/i18n/licence';
import { spacing } from '../../constants/theme';
import { useLookupForm } from '../../hooks/licence/use-lookup-form';
import type { FieldScroll } from '../../hooks/use-field-scroll';
import { useLinks } from '../../hooks/use-links';
import { useStrings } from '../../hooks/use-strings';
import type { LicenceLookup } from '../../storage/licence/licence-records';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { TextField } from '../ui/TextField';
import { LookupResultCard } from './LookupResultCard';
import { LicenceProblemNotice } from './LicenceProblemNotice';

const NEPH_RECOVERY_URL = 'https://www.service-public.gouv.fr/particuliers/vosdroits/R70625';

/** The scroll offset is clamped to the content's height, which a look-up's result increases. */
const RESULT_LAYOUT_DELAY_MS = 100;

interface LookupSectionProps {
  lookup: LicenceLookup | null;
  fieldScroll: FieldScroll<'lookup'>;
}

export function LookupSection({ lookup, fieldScroll }: LookupSectionProps): ReactElement {
  const { lookup: strings } = useStrings(licenceStrings);
  const { openWebPage } = useLinks();
  const form = useLookupForm(lookup?.nephNumber ?? '', () => {
    setTimeout(() => fieldScroll.scrollToField('lookup'), RESULT_LAYOUT_DELAY_MS);
  });
  const recoveryAction = {
    label: strings.recoverNeph,
    onPress: () => openWebPage(NEPH_RECOVERY_URL),
  };

  return (
    <View style={styles.section} onLayout={(event) => fieldScroll.recordLayout('lookup', event)}>
      <SectionHeader title={strings.title} />
      <Card>
        <TextField
          label={strings.nephLabel}
          hint={strings.nephHint}
          error={form.nephError}
          value={form.neph}
          onChangeText={form.changeNeph}
          onFocus={() => fieldScroll.recordFocus('lookup')}
          onSubmitEditing={form.submitLookup}
          keyboardType="numbers-and-punctuation"
          returnKeyType="search"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button
          variant="tinted"
          label={strings.submit}
          isBusy={form.isPending}
          onPress={form.submitLookup}
        />
      </Card>
      {form.problem && (
        <LicenceProblemNotice
          problem={form.problem}
          {...strings.problems[form.problem]}
          action={form.problem === 'noRecord' ? recoveryAction : undefined}
        />
      )}
      {lookup && (
        <>
          <LookupResultCard lookup={lookup} />
          <Button
            variant="text"
            tone="grey"
            icon="delete-outline"
            label={strings.erase}
            isDisabled={form.isPending}
            onPress={form.eraseLookup}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
