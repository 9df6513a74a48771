import {useState, type ReactElement} from 'react';
import {Pressable, ScrollView, StyleSheet, Text, View} from 'react-native';

import {COLORS} from '@/constants/colors';

type DevAction = {label: string; performAction: () => Promise<void> | void};

export type DevSection = {title: string; actions: DevAction[]};

type Props = {sections: DevSection[]};

/** Rendered beside the app, outside its providers, so it uses plain views. */
export default function DevPanel({sections}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleAction({performAction}: DevAction): Promise<void> {
    try {
      await performAction();
      setErrorMessage(null);
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <View testID="dev-panel" style={styles.container}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        hitSlop={8}
        style={styles.handle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Text style={styles.handleText}>{'D\nE\nV'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel}>
          {errorMessage !== null && (
            <Text style={styles.error}>{errorMessage}</Text>
          )}
          {sections.map(({title, actions}) => (
            <View key={title}>
              <Text style={styles.title}>{title}</Text>
              {actions.map(action => (
                <Pressable
                  key={action.label}
                  role="button"
                  style={styles.action}
                  onPress={() => void handleAction(action)}
                >
                  <Text style={styles.actionText}>{action.label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const colors = COLORS.dark;

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '22%',
    right: 0,
    maxHeight: '64%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    alignSelf: 'flex-start',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.warning,
  },
  handleText: {color: colors.onPrimary, fontSize: 10, fontWeight: '700'},
  panel: {
    width: 280,
    paddingHorizontal: 14,
    backgroundColor: colors.outlineVariant,
  },
  title: {
    marginTop: 12,
    color: colors.warning,
    fontSize: 12,
    fontWeight: '700',
  },
  action: {minHeight: 44, justifyContent: 'center'},
  actionText: {color: colors.onSurface, fontSize: 13},
  error: {marginTop: 12, color: colors.error, fontSize: 12},
});
