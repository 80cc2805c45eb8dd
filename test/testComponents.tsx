import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import type { PlatformComponents } from '../src/component/platform/PlatformComponents';

export const testComponents: PlatformComponents = {
  Camera: function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.reject(new Error('The test camera has no image')) }));
    return <View />;
  },
  DateTimeInput: ({ label, value, onChange }) => <TextInput aria-label={label} value={value} onChangeText={onChange} />,
  DocumentView: ({ title, ...props }) => <View aria-label={title} {...props} />,
  GradientFill: () => null,
  setViewOpacity: () => undefined,
};
