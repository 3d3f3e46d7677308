import useSession from '@hooks/useSession';
import useSnackbar from '@hooks/useSnackbar';
import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens the cover proposal if the member has cases that they can no longer work. */
export default function useOfferCover(memberId: string): () => void {
  const navigation = useNavigation();
  const {callApi} = useSession();
  const {showResult} = useSnackbar();

  async function openProposalIfNeeded(): Promise<void> {
    const {caseCount} = await callApi('countUncoveredCases', {
      params: {memberId},
    });
    if (caseCount > 0) {
      navigation.navigate('Cover', {memberId});
    }
  }

  return () => showResult(openProposalIfNeeded());
}
