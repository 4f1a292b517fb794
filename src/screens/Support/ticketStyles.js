import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';

export const TICKET_STYLES = {
  open: { icon: Clock, iconTone: 'warning', textTone: 'warning' },
  answered: { icon: MessageCircle, iconTone: 'accent', textTone: 'accent' },
  closed: { icon: CircleCheck, iconTone: 'text', textTone: 'muted' },
};
