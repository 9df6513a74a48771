import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BUTTON_HEIGHT, SCREEN_MARGIN} from '@/constants/layout';

/** Keeps a field's error visible below the caret. */
const CARET_MARGIN = 48;

type Props = {
  children: ReactNode;
  footer?: ReactNode;
  /** Also keeps the button that follows the focused field above the keyboard. */
  hasButtonBelowField?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** Scrolling content whose caret and `footer` stay above the keyboard. */
export default function ScrollPage({
  children,
  footer,
  hasButtonBelowField,
  scrollRef,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={
          footerHeight +
          CARET_MARGIN +
          (hasButtonBelowField ? BUTTON_HEIGHT : 0)
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{flex: 1}}
        contentContainerStyle={{flexGrow: 1}}
      >
        <View
          className="grow gap-3 px-5"
          style={{paddingBottom: SCREEN_MARGIN + (footer ? 0 : insets.bottom)}}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <View
            className="gap-2.5 border-t border-outlineVariant bg-background px-5 pt-3"
            style={{paddingBottom: insets.bottom + 12}}
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
