import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: '返回',
  cancel: '取消',
  clear: '清除',
  close: '关闭',
  delete: '删除',
  done: '完成',
  next: '下一项',
  retry: '重试',
  save: '保存',
  offline: '当前离线，规划路线需要联网',
  tabs: {
    Planner: '规划',
    Trips: '行程',
    Garage: '车库',
    Settings: '设置',
  },
  duration: {
    minutes: '{{minutes}}分钟',
    hoursAndMinutes: '{{hours}}小时{{minutes}}分',
  },
  day: {
    yesterday: '昨天',
    today: '今天',
    tomorrow: '明天',
  },
  discard: {
    title: '放弃更改？',
    message: '你输入的内容尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
  storage: {
    notPersisted: {
      title: '无法保存到本机',
      message: '关闭应用后此更改可能丢失。请释放存储空间后重试。',
    },
    writeFailed: '无法保存到本机。请释放空间后重试，否则更改可能丢失。',
    readFailed: '有一项已保存的内容无法读取，其余数据不受影响。',
  },
  crash: {
    title: '出了点问题',
    message: 'Arrivolt 意外停止。你的车辆和行程仍保存在本机。',
    restart: '重新启动',
  },
};
