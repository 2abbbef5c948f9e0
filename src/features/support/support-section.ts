import { create } from 'zustand';
import { onWipe } from '@/state/device-storage';

type Section = 'questions' | 'messages';

/** Outside the screen, so that the form can leave it showing the message that was just sent. */
export const useSupportSection = create<{ section: Section }>(() => ({ section: 'questions' }));

export function showSupportSection(section: Section): void {
  useSupportSection.setState({ section });
}

onWipe(() => showSupportSection('questions'));
