import { useSizeClass } from '../../../hooks/useSizeClass';
import { ActionButton } from '../actions/ActionButton';
import { useActionStatus } from '../actions/useActions';
import { FooterRow } from './FooterRow';
import { Separator } from './Toolbar';
import { ViewSwitcher } from './ViewSwitcher';
import { ZoomButton } from './ZoomButton';

/** Back and forward between views, the way to the others, and the zoom. */
export function ReadingFooter() {
  const isPhone = useSizeClass() === 'phone';
  const canGoForward = useActionStatus('nextView').isEnabled;
  return (
    <FooterRow
      leading={
        <>
          <ActionButton id="previousView" />
          {(!isPhone || canGoForward) && <ActionButton id="nextView" />}
          <Separator />
          {isPhone ? <ActionButton id="browse" hasTitle /> : <ViewSwitcher chevron="chevron-up" />}
        </>
      }
      renderTrailing={(isCompact) => (
        <>
          {isPhone && <ActionButton id="present" />}
          {!isCompact && <ZoomButton />}
          <ActionButton id="zoomToFit" />
        </>
      )}
    />
  );
}
