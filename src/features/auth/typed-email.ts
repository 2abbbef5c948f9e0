import { create } from 'zustand';
import { onWipe } from '@/state/device-storage';

/** Carries the address between Welcome and the other forms, so that it is typed once and never rides in a URL. */
export const useTypedEmail = create(() => ({ email: '' }));

onWipe(() => useTypedEmail.setState({ email: '' }));
