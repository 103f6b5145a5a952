import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultRenewalStrings } from '../../constants/i18n/vault-renewal';
import { alertColors, spacing } from '../../constants/theme';
import { countDaysUntil } from '../../domain/calendar-date';
import type { VaultDocument } from '../../domain/vault/document';
import { RENEWAL_OPTIONS } from '../../domain/vault/renewal';
import { useStrings } from '../../hooks/use-strings';
import { useFilingWindowText } from '../../hooks/vault/use-filing-window-text';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RenewalSheet } from './RenewalSheet';

interface RenewalCardProps {
  /** A document for which `isRenewalDue` holds. */
  document: VaultDocument;
  now: Date;
}

export function RenewalCard({ document, now }: RenewalCardProps): ReactElement | null {
  const navigation = useNavigation();
  const strings = useStrings(vaultRenewalStrings);
  const { typeNouns } = useStrings(vaultStrings);
  const filingWindowText = useFilingWindowText(document, now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { type, label, expiresOn } = document;
  if (expiresOn === null) return null;

  const dayCount = countDaysUntil(expiresOn, now);
  const options = RENEWAL_OPTIONS[type];
  const subject = label ? strings.labelledDocument(label) : strings.yourDocument(typeNouns[type]);

  function getTitle(): string {
    if (dayCount < 0) return strings.expired(subject);
    return dayCount === 0 ? strings.expiresToday(subject) : strings.expiresIn(subject, dayCount);
  }

  const action =
    options.length > 0
      ? { label: strings.prepare, onPress: () => setIsSheetOpen(true) }
      : {
          label: strings.browse,
          onPress: () => navigation.navigate('Tabs', { screen: 'Procedures' }, { pop: true }),
        };

  return (
    <Card stripeColor={alertColors[dayCount < 0 ? 'red' : 'orange'].background}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{getTitle()}</AppText>
        <AppText variant="detail" color="textMuted">
          {type === 'residence_permit' ? filingWindowText : strings.advice[type]}
        </AppText>
      </View>
      <Button variant="tinted" icon="assignment" {...action} />
      {isSheetOpen && <RenewalSheet options={options} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.xs } });
