import { StyleSheet } from "react-native";
import { version } from "../../../package.json";
import Card from "../../Components/Card";
import Illustration from "../../Components/Illustration";
import Note from "../../Components/Note";
import Screen from "../../Components/Screen";
import ScrollPage from "../../Components/ScrollPage";
import TitleHeader from "../../Components/TitleHeader";
import Typography from "../../Components/Typography";
import { SPACING } from "../../Config/theme";
import { useLocalizer } from "../../Hooks/useLocalizer";

const TOPICS = ["privacy", "soundCredit", "licences"];

const AboutScreen = () => {
    const { t } = useLocalizer();
    return (
        <Screen header={<TitleHeader title={t("settings.about")} />}>
            <ScrollPage>
                <Card style={styles.identity}>
                    <Illustration name="table" />
                    <Typography variant="title">{t("common.appName")}</Typography>
                    <Note>{t("settings.version", { version })}</Note>
                </Card>
                {TOPICS.map(topic => (
                    <Card key={topic} title={t(`settings.${topic}`)} style={styles.topic}>
                        <Typography color="onSurfaceVariant">
                            {t(`settings.${topic}Text`)}
                        </Typography>
                    </Card>
                ))}
            </ScrollPage>
        </Screen>
    );
};

export default AboutScreen;

const styles = StyleSheet.create({
    identity: { alignItems: "center", gap: SPACING.xs },
    topic: { gap: SPACING.xs },
});
