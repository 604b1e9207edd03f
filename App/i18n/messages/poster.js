export const poster = {
  title: ['海报', '海報', 'Poster'],
  tagline: ['一条时间轴，看尽千秋人物', '一條時間軸，看盡千秋人物', 'Lives on one timeline'],
  likenessCredit: ['历史画像 · {{credit}}', '歷史畫像 · {{credit}}', 'Historical likeness · {{credit}}'],
  picture: {
    label: ['画像', '畫像', 'Picture'],
    illustration: ['插画', '插畫', 'Illustration'],
    likeness: ['历史画像', '歷史畫像', 'Likeness'],
  },
  palette: {
    label: ['底色', '底色', 'Background'],
    paper: ['宣纸', '宣紙', 'Paper'],
    polity: ['朝代色', '朝代色', 'Dynasty colour'],
    ink: ['玄墨', '玄墨', 'Ink'],
  },
  save: ['保存', '儲存', 'Save'],
  share: ['分享', '分享', 'Share'],
  saved: ['已保存到相册', '已儲存到相簿', 'Saved to your photos'],
  saveFailed: ['海报没能保存，请重试', '海報沒能儲存，請重試', 'The poster was not saved. Try again.'],
  shareFailed: ['海报没能分享，请重试', '海報沒能分享，請重試', 'The poster was not shared. Try again.'],
  denied: {
    title: ['还不能存入相册', '還不能存入相簿', 'Qianqiu cannot add to your photos'],
    message: [
      '请在系统设置中允许千秋添加照片，这项权限只用于保存海报。分享不受影响。',
      '請在系統設定中允許千秋加入照片，這項權限只用於儲存海報。分享不受影響。',
      'Allow it in the system settings. The permission is used only to save posters, and Share works without it.',
    ],
    openSettings: ['前往设置', '前往設定', 'Open Settings'],
  },
};
