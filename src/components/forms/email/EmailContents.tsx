import { formatFormReference } from '@parvis/contract/forms/definition';
import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formsEmailStrings } from '../../../constants/i18n/forms-email';
import { radii } from '../../../constants/theme';
import { useStrings } from '../../../hooks/use-strings';
import { createStylesHook } from '../../../hooks/use-theme';
import { ListRow } from '../../ui/ListRow';

/** Lists what the e-mail will hold. */
export function EmailContents({ resolved }: { resolved: ResolvedProcedure }): ReactElement {
  const styles = useStyles();
  const strings = useStrings(formsEmailStrings);
  const isTailored = resolved.unansweredCount === 0;
  return (
    <View style={styles.list}>
      <ListRow
        icon="checklist"
        tone="green"
        title={strings.checklist}
        subtitle={isTailored ? strings.tailoredChecklist : strings.commonChecklist}
      />
      {resolved.forms.map((form) => (
        <ListRow
          key={form.code}
          icon="picture-as-pdf"
          tone="red"
          title={form.title}
          subtitle={`Cerfa ${formatFormReference(form)}`}
          style={styles.separator}
        />
      ))}
      {resolved.forms.length === 0 && (
        <ListRow
          icon="link"
          title={strings.guide}
          subtitle={strings.guideDetail}
          style={styles.separator}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { backgroundColor: colors.background, borderRadius: radii.card },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
