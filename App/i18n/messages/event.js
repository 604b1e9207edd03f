export const event = {
  stages: {
    cause: ['起因', '起因', 'Cause'],
    course: ['经过', '經過', 'Course'],
    result: ['结果', '結果', 'Result'],
    impact: ['影响', '影響', 'Impact'],
  },
  worldHistory: ['世界史', '世界史', 'World history'],
  participants: ['相关人物', '相關人物', 'Participants'],
  sources: ['史料出处', '史料出處', 'Sources'],
  authorship: [
    '本页文字由 AI 模型撰写，可查阅以上文献核对。',
    '本頁文字由 AI 模型撰寫，可查閱以上文獻核對。',
    'This page is model-written. Consult the works above to check it.',
  ],
  previous: ['上一件大事', '上一件大事', 'Previous event'],
  next: ['下一件大事', '下一件大事', 'Next event'],
};
