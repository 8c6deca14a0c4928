import type { Translation } from '../../translation';
import type { vehicleEditor as source } from '../en/vehicleEditor';

export const vehicleEditor: Translation<typeof source> = {
  newTitle: '新车辆',
  editTitle: '编辑车辆',
  type: '车辆类型',
  model: {
    custom: '自定义车型',
    customHint: '或从车型库中选择',
    catalogHint: '以下为典型值，可按你的车辆调整。',
    clear: '改为自定义车型',
  },
  name: '名称',
  namePlaceholder: '例如：通勤小电驴',
  capacity: '可用容量',
  consumption: '能耗',
  mass: '总质量',
  massHint: '含车辆、骑手和行李',
  motorways: {
    title: '可上高速公路',
    tooSlow: '最高车速低于 {{speed}} 时不可用',
    hint: '请确认当地法规',
  },
  highwayConsumption: '{{speed}} 时的能耗',
  highwayConsumptionHint: '选填。可让快速路上的估算更贴近实际。',
  charging: {
    title: '充电',
    anyAcPlug: '任意交流插头',
    plugs: '可用插头（含转接头）',
    lastPlug: '请至少保留一种插头',
    power: '充电功率',
    powerHint: '决定充电所需时间，可查看充电器上的标签。',
  },
  errors: {
    nameMissing: '请输入名称',
    nameTooLong: '最多 {{max}} 个字符',
    notNumber: '请输入以 {{unit}} 为单位的数字',
    outOfRange: '请输入 {{min}}–{{max}} {{unit}}',
  },
  saved: '车辆已保存',
};
