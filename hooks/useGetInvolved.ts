import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/client';
import { useAccount } from '@/context/SessionContext';

const FEEDBACK_KEY = ['feedback'];

function getSurveyKey(profileId: string): string[] {
  return ['surveys', profileId];
}

export function useSurveyStatus(profileId: string): UseQueryResult<Schemas['SurveyStatus']> {
  const { api } = useAccount();
  const params = { path: { profile_id: profileId } };
  return useQuery({
    queryKey: getSurveyKey(profileId),
    queryFn: () =>
      api.sendRequest((client) => client.GET('/profiles/{profile_id}/surveys', { params })),
    staleTime: 0,
  });
}

export function useSetSurveyOptIn(profileId: string): (isOptedIn: boolean) => Promise<void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const params = { path: { profile_id: profileId } };
  return async (isOptedIn) => {
    const status = await api.sendRequest((client) =>
      client.PUT('/profiles/{profile_id}/surveys', { params, body: { isOptedIn } }),
    );
    await queryClient.cancelQueries({ queryKey: getSurveyKey(profileId) });
    queryClient.setQueryData(getSurveyKey(profileId), status);
  };
}

export function useSentFeedback(profileId: string): UseQueryResult<Schemas['FeedbackItem'][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: FEEDBACK_KEY,
    queryFn: () => api.sendRequest((client) => client.GET('/feedback')),
    select: ({ feedback }) => feedback.filter((item) => item.profileId === profileId),
    staleTime: 0,
  });
}

export function useSendFeedback(): (body: Schemas['FeedbackSubmission']) => Promise<void> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return async (body) => {
    await api.sendRequest((client) => client.POST('/feedback', { body }));
    void queryClient.invalidateQueries({ queryKey: FEEDBACK_KEY });
  };
}
