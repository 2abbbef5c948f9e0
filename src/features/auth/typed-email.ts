import { create } from 'zustand';
import { onWipe } from '@/state/device-storage';

/** Carries the address from Welcome to the next form, so that it is typed once and never rides in a URL. */
export const useTypedEmail = create(() => ({ email: '' }));

onWipe(() => useTypedEmail.setState({ email: '' }));
