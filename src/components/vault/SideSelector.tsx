import type { ReactElement } from 'react';
import { vaultStrings } from '../../constants/i18n/vault';
import { DOCUMENT_SIDES, type DocumentSide } from '../../domain/vault/document';
import { useStrings } from '../../hooks/use-strings';
import { SegmentedControl } from '../ui/SegmentedControl';

interface SideSelectorProps {
  side: DocumentSide;
  onChange: (side: DocumentSide) => void;
}

export function SideSelector({ side, onChange }: SideSelectorProps): ReactElement {
  const { sides } = useStrings(vaultStrings);
  const options = DOCUMENT_SIDES.map((value) => ({ value, label: sides[value] }));
  return <SegmentedControl options={options} value={side} onChange={onChange} />;
}
