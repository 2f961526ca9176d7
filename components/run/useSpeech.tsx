import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';

interface Speech {
  /** Has the screen reader say this, if one is running. */
  say(text: string): void;
  /** Draw this anywhere. A browser speaks only what appears in such a region. */
  region: ReactElement | null;
}

const ON_PHONE: Speech = {
  say: (text) => AccessibilityInfo.announceForAccessibility(text),
  region: null,
};

export function useSpeech(): Speech {
  const [said, setSaid] = useState({ text: '', serial: 0 });
  if (Platform.OS !== 'web') return ON_PHONE;
  return {
    say: (text) => setSaid(({ serial }) => ({ text, serial: serial + 1 })),
    region: (
      <View aria-live="assertive" style={styles.unseen} testID="spoken">
        <Words key={said.serial}>{said.text}</Words>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
