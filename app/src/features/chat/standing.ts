import { useIsFocused } from '@react-navigation/native';
import { answerOf } from '@seohak/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { api } from '../../state/api';
import { credentialsAtom } from '../../state/session';
import type { Standing } from './wire';

export const STANDING_KEY = ['chat', 'standing'];
const REFRESH_MS = 60_000;
const REFRESH_WHILE_MUTED_MS = 10_000;

interface Viewer {
  isSignedIn: boolean;
  /** Undefined for a guest, and until the server has answered. */
  standing: Standing | undefined;
  /** The first answer is on its way, so it is not yet known whom to leave out. */
  isLoading: boolean;
}

/** Who is reading. The server's clock ends a mute, so the server is asked again while one lasts. */
export function useViewer(): Viewer {
  const userId = useAtomValue(credentialsAtom)?.userId ?? null;
  const isFocused = useIsFocused();
  const { data, isLoading, failureCount } = useQuery({
    queryKey: [...STANDING_KEY, userId],
    queryFn: () => answerOf(api.GET('/chat/me')),
    enabled: userId !== null && isFocused,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.muted_until ? REFRESH_WHILE_MUTED_MS : REFRESH_MS),
  });
  return {
    isSignedIn: userId !== null,
    standing: data,
    isLoading: isLoading && failureCount === 0,
  };
}

interface BlockChange {
  author_id: string;
  isBlocked: boolean;
}

export function useSetBlocked(): UseMutationResult<Standing, Error, BlockChange> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ author_id, isBlocked }) => {
      const request = { params: { path: { author_id } } };
      return answerOf(
        isBlocked
          ? api.PUT('/chat/blocks/{author_id}', request)
          : api.DELETE('/chat/blocks/{author_id}', request),
      );
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STANDING_KEY }),
  });
}
