import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Card, List } from './card.tsx';
import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { ROW_STYLE } from './row.tsx';
import { FieldError } from './text-field.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

interface FoldProps {
  title: string;
  /** What is inside, and what is wrong there. Both show while it is shut. */
  summary: string;
  error?: string | null;
  children: ReactNode;
}

/** A card of optional fields that stays shut until it is asked for. */
export function Fold({ title, summary, error = null, children }: FoldProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <List>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={ROW_STYLE}>
        <Column gap="xs" fill>
          <Text variant="strong">{title}</Text>
          {!open && (
            <>
              <Text variant="caption" colour="muted">
                {summary}
              </Text>
              <FieldError error={error} />
            </>
          )}
        </Column>
        <Icon glyph={open ? ChevronUp : ChevronDown} colour="muted" size={20} />
      </Touchable>
      {open && <Card>{children}</Card>}
    </List>
  );
}
