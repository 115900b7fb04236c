import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../device/views';
import { formatPickerValue, parsePickerValues } from './pickerValues';

function AndroidDialogPicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;
  const getInitialValues = useEffectEvent(() => parsePickerValues(props));
  const handleClose = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate) {
      onChange(formatPickerValue(mode, selectedDate));
    }
    onClose();
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialValues(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, onChange } = props;
  // The picker reports only changes, so the value that it opens on could not be chosen otherwise.
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  return (
    <NativeDateTimePicker
      {...parsePickerValues(props)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      locale={props.locale}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
      style={styles.inlinePicker}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialogPicker {...props} />
  ) : (
    <IosInlinePicker {...props} />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
