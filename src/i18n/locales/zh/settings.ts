import type { Translation } from '../../translation';
import type * as en from '../en';

export const settings: Translation<typeof en.settings> = {
  account: '账号',
  preferences: '偏好',
  general: '通用',
  language: '语言',
  deviceLanguage: '跟随系统',
  boardSize: '默认豆板尺寸',
  otherBoardSize: '其他尺寸…',
  boardSizeHint: '豆板每边的钉数。',
  lowThreshold: '低库存提醒值',
  lowThresholdHint: '数量不高于此值时标为库存偏少；单独设置过的颜色除外。',
  bags: '每包数量',
  data: '导出与恢复',
  about: {
    title: '关于与隐私',
    version: '版本 {{version}}',
    privacy: '隐私',
    credits: '致谢',
    brandNotice: '屏幕颜色与实物会有差异。各品牌名称归其所有者所有，与 Pegwise 无关联。',
  },
  privacy: {
    stored: {
      title: '我们保存什么',
      text: '你的邮箱地址或 Apple 登录标识、会员状态，以及你添加的库存、作品、图纸和图片。它们保存在本机和我们的服务器上，以便多设备同步。你的网络地址会被短暂保存，用于限制登录尝试。',
    },
    images: {
      title: '相机与照片',
      text: 'Pegwise 只使用你拍摄或选择的图片。图纸在本机识别，图片只有加入作品后才会上传。',
    },
    tracking: {
      title: '没有广告，没有追踪',
      text: '我们不会出售你的数据，也不会提供给广告商。只有你主动发送，别人才能看到你的作品。',
    },
    control: {
      title: '随时导出或删除',
      text: '你可以随时导出全部数据。退出登录后，数据仍保留在本机。删除账号会清除服务器和本机上的数据；其他设备上的副本请通过卸载应用清除。',
    },
  },
  credits: {
    colours: 'MARD、Perler、Hama 和 Artkal 色卡',
    colourValues: 'Artkal C 和 MARD 色值',
    kits: 'MARD 套装',
    typeface: '字体',
    icons: '图标',
  },
};
