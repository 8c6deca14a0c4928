import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const STEP_NAMES = ['Language', 'Units', 'Location'] as const;

export type StepParamList = Record<(typeof STEP_NAMES)[number], undefined>;
export type StepProps = NativeStackScreenProps<StepParamList, keyof StepParamList>;
