// Corrections to OpenCC's simplified-to-traditional conversion.

const parsePairs = text =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(':'));

/** The form that an ambiguous character takes inside a name, unless a phrase below says otherwise. */
export const NAME_CHARACTERS = new Map(
  parsePairs(`
    范:范 岳:岳 于:于 朴:朴 余:余 干:干 游:游 里:里 后:后 云:雲 冲:沖 钟:鍾 锺:鍾 郁:郁 涂:涂 咸:咸 种:种 丑:丑
    谷:谷 姜:姜 沈:沈 党:党 向:向 曲:曲 斗:斗 台:台 松:松 发:發 历:曆 复:復 准:准 采:采 托:托 布:布 卜:卜 占:占
    征:徵 志:志 周:周 朱:朱 秋:秋 家:家 蒙:蒙 胡:胡 面:面 表:表 克:克 困:困 栗:栗 凌:凌 杰:傑 升:升 昆:昆 须:須
    合:合 回:回 才:才 千:千 万:萬 叶:葉 御:御 佑:佑 佣:傭 尸:尸 征:徵 舍:舍 卷:卷 伙:伙 借:借 致:致 出:出 折:折
  `),
);

/** Phrases with a fixed traditional form, in names and in running text. Both forms have the same length. */
export const PHRASES = new Map(
  parsePairs(`
    征和:征和 子云:子雲 字子云:字子雲 孔子云:孔子云 老子云:老子云
    后主:後主 后废帝:後廢帝 后少帝:後少帝 后村:後村 后山:後山 太后:太后 皇后:皇后 王后:王后
    独孤后:獨孤后 萧后:蕭后 吕后:呂后 武后:武后 韦后:韋后 贾后:賈后 窦后:竇后 甄后:甄后 郭后:郭后 邓后:鄧后
    冯后:馮后 伏后:伏后 卫后:衛后 长孙后:長孫后 述律后:述律后 小周后:小周后 大周后:大周后 废后:廢后 贤后:賢后
    后妃:后妃 后位:后位 后族:后族 后党:后黨 帝后:帝后 称帝后:稱帝後 皇帝后:皇帝後
    徐干:徐幹 韩干:韓幹 高干:高幹 蒋干:蔣幹 傅干:傅幹 黄干:黃榦 张元干:張元幹 完颜宗干:完顏宗幹
    徐干学:徐乾學 李承干:李承乾 文征明:文徵明 魏征:魏徵 征侧:徵側 征贰:徵貳 征夷:征夷 征西:征西 征南:征南 征东:征東 征北:征北
    征服:征服 远征:遠征 季历:季歷 历山:歷山 亚历:亞歷 万俟:万俟 叶公:葉公 钟山:鍾山 钟离:鍾離 林则徐:林則徐
    天台:天台 台湾:臺灣 澹台:澹臺 云台:雲臺 秃发:禿髮 金发:金髮 美发:美髮 红胡子:紅鬍子 大胡子:大鬍子 斗士:鬥士 斗伯比:鬥伯比
    咸丰:咸豐 咸阳:咸陽 咸宁:咸寧 咸和:咸和 咸康:咸康 咸安:咸安 咸亨:咸亨 咸通:咸通 咸平:咸平 咸淳:咸淳 咸熙:咸熙
    准噶尔:準噶爾 寇准:寇準 范阳:范陽 范氏:范氏 岳家军:岳家軍 岳麓:嶽麓 南岳:南嶽 于阗:于闐 单于:單于
  `),
);

/** 后 in the sense of "empress" after a verb of investiture; OpenCC reads it as "after". */
export const EMPRESS_PATTERN = /(?<=[立封册尊聘纳选]\S{0,4}为|[立封册])后(?=[，。；、）]|$)/g;

/** 后 before a dynasty name means "Later", in a name too. */
export const LATER_DYNASTY_PATTERN = /^后(?=[汉赵燕秦凉梁唐晋周蜀金])/;
