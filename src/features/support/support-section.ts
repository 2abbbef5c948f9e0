import { create } from 'zustand';
import { onWipe } from '@/state/device-storage';

type Section = 'questions' | 'messages';

/** Kept outside the screen, so that the ticket form can switch Support to the message that it has just sent. */
export const useSupportSection = create<{ section: Section }>(() => ({ section: 'questions' }));

export function showSupportSection(section: Section): void {
  useSupportSection.setState({ section });
}

onWipe(() => showSupportSection('questions'));
