import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { Feature } from '../../navigation';
import { ChatScreen } from './ChatScreen';

export const chat: Feature = {
  tab: { name: 'Chat', path: 'chat', icon: MessagesSquare, component: ChatScreen },
};
