import type { Translation } from '../../translation';
import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {
  tagline: '规划骑行，\n也规划充电。',
  progress: '第 {{step}} 步，共 {{total}} 步',
  continue: '继续',
  language: {
    title: '选择语言',
    message: '之后可在“设置”中更改。',
  },
  units: {
    title: '选择单位',
    message: '建议与你的仪表盘保持一致。',
  },
  location: {
    title: '从你的位置出发',
    message: '此项可选，你也可以搜索出发地。',
    origin: '无需手动输入出发地',
    foreground: '仅在应用打开时使用',
    allow: '使用我的位置',
    skip: '暂不',
  },
};
