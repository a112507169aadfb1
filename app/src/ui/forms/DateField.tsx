import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { formatDate, useLanguage } from '../../i18n';
import { useTheme } from '../theme';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** Dates are `YYYY-MM-DD`; an empty value is no date. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
}

// The pickers work in the device's zone. Noon keeps the day through any daylight-saving change.
function localNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function localDate(moment: Date): string {
  return new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const language = useLanguage();
  const { dark } = useTheme();
  const [expanded, setExpanded] = useState(false);
  const picker = {
    value: value ? localNoon(value) : new Date(),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_event: unknown, picked: Date): void => {
      onChange(localDate(picked));
    },
  };
  return (
    <>
      <PickerField
        {...field}
        text={value && formatDate(value, language)}
        icon={Calendar}
        onPress={() => {
          Keyboard.dismiss();
          if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
          else setExpanded(!expanded);
        }}
      />
      {expanded && (
        <DateTimePicker
          {...picker}
          display="inline"
          locale={language}
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
    </>
  );
}
