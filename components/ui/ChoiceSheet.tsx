import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import type { Option } from './options';
import { Stack } from './Stack';
import { Toggle } from './Toggle';

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  /** Not called for the option that is already selected. */
  onChoose: (option: Option<Value>) => unknown;
  onClose: () => void;
  header?: ReactNode;
  /** Shown below the options. */
  children?: ReactNode;
}

/** Picks an option with one tap and closes. */
export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChoose,
  onClose,
  header,
  children,
}: ChoiceSheetProps<Value>) {
  function chooseOption(option: Option<Value>) {
    onClose();
    if (option.value !== value) onChoose(option);
  }

  return (
    <BottomSheet title={title} onClose={onClose} header={header}>
      <Stack gap="none" role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Toggle
            key={String(option.value)}
            role="radio"
            label={option.label}
            value={option.value === value}
            onChange={() => chooseOption(option)}
          />
        ))}
      </Stack>
      {children}
    </BottomSheet>
  );
}
