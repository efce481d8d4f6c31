import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useAppInFront} from '../../hooks/useAppInFront';
import {useNotices} from '../../hooks/useStores';
import {
  maxContentWidth,
  onInk,
  radius,
  space,
  touchTarget,
} from '../../theme/tokens';

const READING_MS = 4000;
const DECIDING_MS = 10000;

/** Any larger, and a notice would hide the picture that it lies on. */
const MAX_TEXT_SCALE = 1.3;

/** Lies along the foot of its parent, which keeps it clear of the safe area. */
export function NoticeBar() {
  const inFront = useAppInFront();
  const inView = useIsFocused() && inFront;
  const notice = useNotices(notices => (inView ? notices.current : null));
  const dismiss = useNotices(notices => notices.dismiss);
  const retire = useNotices(notices => notices.retire);

  useEffect(() => {
    // The snackbar is a live region, which iOS does not have.
    if (notice && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(notice.text);
    }
  }, [notice]);

  // A notice that was seen does not follow the user to the next screen.
  useEffect(
    () => (notice ? () => retire(notice.id) : undefined),
    [notice, retire],
  );

  if (!notice) {
    return null;
  }
  const {id, text, action} = notice;
  return (
    <Snackbar
      key={id}
      visible
      role="alert"
      action={
        action && {
          ...action,
          contentStyle: styles.action,
          maxFontSizeMultiplier: MAX_TEXT_SCALE,
        }
      }
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      duration={action ? DECIDING_MS : READING_MS}
      onDismiss={dismiss}
      wrapperStyle={styles.wrapper}
      style={[styles.bar, !action && styles.untouchable]}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {alignSelf: 'center', maxWidth: maxContentWidth, paddingBottom: 0},
  bar: {
    marginHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: onInk.hairline,
  },
  untouchable: {pointerEvents: 'none'},
  action: {minHeight: touchTarget},
});
