import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Platform } from 'react-native';
import { useColors } from '@/theme';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const { borderStrong, primary, paper } = useColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: borderStrong, true: primary }}
      thumbColor={paper}
      {...Platform.select({ web: { activeThumbColor: paper } })}
    />
  );
}
