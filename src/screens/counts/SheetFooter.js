import { Footer } from '../../components/index.js';

/** While `isTyping`, the rows need the height, and Complete would sit against the keypad. */
export function SheetFooter({ isTyping, lastScan, onReview, onComplete }) {
  if (isTyping) {
    return lastScan && <Footer>{lastScan}</Footer>;
  }
  return (
    <Footer
      secondary={{ label: 'Review', onPress: onReview }}
      primary={{ label: 'Complete', onPress: onComplete }}
    >
      {lastScan}
    </Footer>
  );
}
