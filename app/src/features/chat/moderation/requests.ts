import { useIsFocused } from '@react-navigation/native';
import { answerOf, type Schemas } from '@seohak/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../../state/api';

export const MODERATION_KEY = ['chat', 'moderation'];

export const MUTE_LENGTHS = [
  { name: 'hour', minutes: 60 },
  { name: 'day', minutes: 24 * 60 },
  { name: 'week', minutes: 7 * 24 * 60 },
  { name: 'month', minutes: 30 * 24 * 60 },
] as const;

export type Decision =
  | { action: 'hide' | 'restore'; id: string }
  | { action: 'mute'; author_id: string; minutes: number }
  | { action: 'unmute'; author_id: string };

function send(decision: Decision): Promise<unknown> {
  if ('id' in decision) {
    const params = { path: { id: decision.id } };
    return answerOf(api.POST(`/chat/moderation/messages/{id}/${decision.action}`, { params }));
  }
  const params = { path: { author_id: decision.author_id } };
  const route = '/chat/moderation/mutes/{author_id}';
  return decision.action === 'mute'
    ? answerOf(api.PUT(route, { params, body: { minutes: decision.minutes } }))
    : answerOf(api.DELETE(route, { params }));
}

export function useModerate(): UseMutationResult<unknown, Error, Decision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MODERATION_KEY }),
  });
}

const QUEUE_REFRESH_MS = 10_000;

export function useReviewQueue(): UseQueryResult<Schemas['ReviewQueue']> {
  return useQuery({
    queryKey: [...MODERATION_KEY, 'queue'],
    queryFn: () => answerOf(api.GET('/chat/moderation/queue')),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: QUEUE_REFRESH_MS,
  });
}
