import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStores } from '../../context/appContext';
import type { ReviewRequest } from '../../stores/review/reviewRequest';

export function useOpenReview(): (request: ReviewRequest) => void {
  const navigation = useNavigation();
  const { reviewRequests } = useStores();
  return useCallback(
    (request) => {
      reviewRequests.setState({ request });
      navigation.navigate('Review');
    },
    [navigation, reviewRequests],
  );
}
