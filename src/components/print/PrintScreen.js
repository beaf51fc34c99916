import { usePrint } from '../../hooks/usePrint';
import AdultScreen from '../adult/AdultScreen';
import Columns, { Column } from '../adult/Columns';
import PagePreview from './PagePreview';
import PrintActions from './PrintActions';

/**
 * An adult screen that previews, prints and shares the memoized `page`. `children` are its
 * options: above the preview on a phone, beside it on a tablet. A null `page` shows `emptyState`.
 */
export default function PrintScreen({
  page,
  emptyState,
  previewAction,
  children,
  ...screenProps
}) {
  const printState = usePrint(page);
  return (
    <AdultScreen
      isWide={Boolean(children)}
      footer={<PrintActions {...printState} />}
      {...screenProps}
    >
      <Columns>
        {children ? <Column>{children}</Column> : null}
        <Column>
          {page ? (
            <PagePreview {...printState} action={previewAction} />
          ) : (
            emptyState
          )}
        </Column>
      </Columns>
    </AdultScreen>
  );
}
