import {ToneChip} from 'components/content/ToneChip';
import {Icon} from 'components/core/Icon';
import type {ReactNode} from 'react';

/** Marks a feature that is locked without Pro. */
export function ProChip(): ReactNode {
  return (
    <ToneChip
      label="Pro"
      tone="neutral"
      leading={<Icon name="lock-closed" size={13} color="neutral" />}
    />
  );
}
