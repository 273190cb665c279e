import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { INK_COLORS, MARKER_COLORS, STROKE_WIDTHS } from '@/constants/ink';
import type { Pen, Scene, Tool } from '@/lib/editor-state/touches';

import { ColorPicker } from './color-picker';

export const FIRST_PENS: Scene['pens'] = {
  pen: { color: INK_COLORS.Red, width: STROKE_WIDTHS.pen.Medium },
  highlighter: { color: MARKER_COLORS.Yellow, width: STROKE_WIDTHS.highlighter.Medium },
};

const TOOLS = [
  { tool: 'pen', icon: 'edit', label: 'Pen' },
  { tool: 'highlighter', icon: 'border-color', label: 'Highlighter' },
  { tool: 'eraser', icon: 'cleaning-services', label: 'Eraser' },
  { tool: 'note', icon: 'sticky-note-2', label: 'Sticky note' },
  { tool: 'hand', icon: 'pan-tool', label: 'Move the page' },
] as const;

interface AnnotateBarProps {
  tool: Tool;
  pens: Scene['pens'];
  onTool: (tool: Tool) => void;
  onPens: (pens: Scene['pens']) => void;
}

export function AnnotateBar({ tool, pens, onTool, onPens }: AnnotateBarProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const kind = tool === 'highlighter' ? tool : 'pen';
  const change = (changes: Partial<Pen>) => onPens({ ...pens, [kind]: { ...pens[kind], ...changes } });
  const close = () => setIsChoosing(false);

  return (
    <>
      {TOOLS.map(({ tool: choice, icon, label }) => (
        <IconButton
          key={choice}
          icon={icon}
          label={label}
          selected={choice === tool}
          onPress={() => onTool(choice)}
        />
      ))}
      <IconButton
        outlined
        icon="palette"
        label="Color and width"
        color={pens[kind].color}
        disabled={tool !== kind}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Dialog title={kind} onDismiss={close} actions={<Button compact label="Done" onPress={close} />}>
          <ColorPicker
            colors={kind === 'pen' ? INK_COLORS : MARKER_COLORS}
            value={pens[kind].color}
            onChange={(color) => change({ color })}
          />
          <ChoiceGroup
            label="Width"
            choices={Object.entries(STROKE_WIDTHS[kind]).map(([label, value]) => ({ label, value }))}
            value={pens[kind].width}
            onChange={(width) => change({ width })}
          />
        </Dialog>
      )}
    </>
  );
}
