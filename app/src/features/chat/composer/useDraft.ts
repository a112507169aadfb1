import { answerOf, ApiError, CHAT_MESSAGE_CHARS } from '@seohak/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useSetAtom } from 'jotai';
import { useRef, useState } from 'react';
import { api } from '../../../state/api';
import { refreshProfileAtom } from '../../../state/session';
import { STANDING_KEY } from '../standing';
import type { ChatMessage } from '../wire';

interface Draft {
  text: string;
  /** Code points after trimming, as the server counts them. */
  length: number;
  isTooLong: boolean;
  canSend: boolean;
  error: Error | null;
  edit: (text: string) => void;
  send: () => void;
}

/** The text being written. It stays until the server has taken it. */
export function useDraft(onSent: (message: ChatMessage) => void): Draft {
  const queryClient = useQueryClient();
  const refreshProfile = useSetAtom(refreshProfileAtom);
  const [text, setText] = useState('');
  // A send whose answer was lost may have been stored, so the same text keeps the same id.
  const unconfirmed = useRef<{ id: string; body: string }>(null);

  const post = useMutation({
    mutationFn: (typed: string) => {
      const body = typed.trim();
      if (unconfirmed.current?.body !== body) unconfirmed.current = { id: randomUUID(), body };
      return answerOf(api.POST('/chat/messages', { body: unconfirmed.current }));
    },
    onSuccess(message, typed) {
      unconfirmed.current = null;
      setText((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
      onSent(message);
    },
    async onError(error) {
      // That ends a session that the server no longer knows, and the composer offers a sign-in.
      if (error instanceof ApiError && error.status === 401) refreshProfile();
      if (isMuted(error)) await queryClient.invalidateQueries({ queryKey: STANDING_KEY });
    },
  });

  const length = Array.from(text.trim()).length;
  const isTooLong = length > CHAT_MESSAGE_CHARS;
  const canSend = length > 0 && !isTooLong && !post.isPending;
  return {
    text,
    length,
    isTooLong,
    canSend,
    // A mute is shown from the user's standing, which also knows when it ends.
    error: isMuted(post.error) ? null : post.error,
    edit(next) {
      setText(next);
      if (post.isError) post.reset();
    },
    send() {
      if (canSend) post.mutate(text);
    },
  };
}

function isMuted(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'muted';
}
