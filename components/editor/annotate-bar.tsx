import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Dialog } from '@/components/ui/dialog';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Label } from '@/components/ui/text';
import { INK_COLORS, MARKER_COLORS, STROKE_WIDTHS } from '@/constants/ink';
import { corner, palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { Pen, Scene, Tool } from '@/lib/editor-state/touches';

import { ColorPicker } from './color-picker';

export const FIRST_PENS: Scene['pens'] = {
  pen: { color: INK_COLORS.Red, width: STROKE_WIDTHS.pen.Medium },
  highlighter: { color: MARKER_COLORS.Yellow, width: STROKE_WIDTHS.highlighter.Medium },
};

const TOOLS = [
  { tool: 'pen', icon: 'edit', label: 'Pen', caption: 'Pen' },
  { tool: 'highlighter', icon: 'border-color', label: 'Highlighter', caption: 'Highlight' },
  { tool: 'eraser', icon: 'cleaning-services', label: 'Eraser', caption: 'Erase' },
  { tool: 'note', icon: 'sticky-note-2', label: 'Sticky note', caption: 'Note' },
  { tool: 'hand', icon: 'pan-tool', label: 'Move the page', caption: 'Move' },
] as const;

interface ToolButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  caption: string;
  iconColor?: string;
  /** Given for a tool, which stays chosen. */
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, caption, iconColor, selected, disabled, onPress }: ToolButtonProps) {
  const color = selected ? palette.ground : palette.text;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tool,
        pressed && styles.pressed,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={iconColor ?? color} />
      <Label size="xs" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.caption}>
        {caption}
      </Label>
    </Pressable>
  );
}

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
      {TOOLS.map(({ tool: choice, ...face }) => (
        <ToolButton key={choice} {...face} selected={choice === tool} onPress={() => onTool(choice)} />
      ))}
      <ToolButton
        icon="palette"
        label="Color and width"
        caption="Color"
        iconColor={pens[kind].color}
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

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: corner.control,
  },
  // All six captions have to fit in 320 dp.
  caption: { letterSpacing: 0 },
  pressed: { backgroundColor: palette.hairline },
  selected: { backgroundColor: palette.blueDeep },
  disabled: { opacity: 0.35 },
});
