import { useEffect, useState } from 'react';

import { ComparisonReview } from '../components/review/ComparisonReview';
import { UpdateReview } from '../components/review/UpdateReview';
import { useStores } from '../context/appContext';

export function ReviewScreen() {
  const { reviewRequests } = useStores();
  const [request] = useState(reviewRequests.getState().request);

  // A request holds whole models, which must not outlive the screen.
  useEffect(() => reviewRequests.setState({ request: undefined }), [reviewRequests]);

  if (!request) throw new Error('reviewRequests has no request for the Review screen');
  return request.kind === 'update' ? (
    <UpdateReview {...request} />
  ) : (
    <ComparisonReview {...request} />
  );
}
